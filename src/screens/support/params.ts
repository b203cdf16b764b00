export type SupportParams = {
  Help: undefined;
  Support: undefined;
  /** With a transfer, which the case then carries. */
  NewCase: { transferId: string; line: string } | undefined;
  CaseDetail: { id: string };
  /** With an `id`, it shows that chat in place of the current one. */
  Assistant: { id?: string } | undefined;
  PhoneSetup: undefined;
};
