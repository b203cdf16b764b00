export const releaseProjectFile: string;
export function releaseProjectFault(): string | null;
