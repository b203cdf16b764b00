export type FamilyParams = {
  Family: undefined;
  FamilyLine: { line: string };
};
