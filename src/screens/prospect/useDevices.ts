import { devices, type Device } from '@domain/prospect/collections';
import { useLiveList, type Live } from '../../hooks/useLive';

/** The catalogue, newest first. */
export const useDevices = (): Live<Device[]> =>
  useLiveList(devices(), {
    orderBy: ['releasedOn', 'desc'],
    pageSize: 30,
    keep: true,
  });
