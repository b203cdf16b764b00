import type { OpenRequest, TransferRole } from '@domain/line/sharing';
import { openRequestsAs } from '@domain/share/limits';
import { useOwnLines } from '../useOwnLines';

export type LineRequest = OpenRequest & { line: string };

/** The open requests of all the customer's lines in one direction, most urgent first. */
export const useOpenRequests = (role: TransferRole): LineRequest[] =>
  useOwnLines()
    .lines.flatMap(line =>
      openRequestsAs(line, role).map(open => ({ ...open, line: line.number })),
    )
    .sort((a, b) => a.expiresAtMs - b.expiresAtMs);
