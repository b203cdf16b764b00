type Messages = { readonly [key: string]: string | Messages };

type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
};

/** One feature's texts. A key missing from either language fails the type check. */
export const defineMessages = <Spanish extends Messages>(messages: {
  es: Spanish;
  en: NoInfer<Translation<Spanish>>;
}) => messages;
