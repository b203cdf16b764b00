import type { useFormik, FormikValues } from 'formik';

/** The props that tie a `Field` to one value of a Formik form. Errors show after the first submit. */
export function bindField<Values extends FormikValues>(
  form: ReturnType<typeof useFormik<Values>>,
  name: keyof Values & string,
) {
  const { value, error } = form.getFieldMeta(name);
  return {
    value: value as string,
    error: form.submitCount > 0 ? error : undefined,
    attempt: form.submitCount,
    onChangeText: (text: string) => {
      form.setFieldValue(name, text);
    },
  };
}
