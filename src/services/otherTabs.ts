type Listener = (key: string, text: string | null) => void;

/** A phone runs one copy of the app, so nothing else writes its storage. */
export const onWriteInOtherTab: (listener: Listener) => void = () => {};
