import project from '../../config/project.json';
import { withoutPersonalData } from './withoutPersonalData';

export const sentryOptions = {
  dsn: project.sentryDsn,
  sendDefaultPii: false,
  maxBreadcrumbs: 0,
  beforeSend: withoutPersonalData,
};
