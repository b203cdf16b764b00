// The full metadata is needed to tell real area codes apart, but only Argentina's.
// Run after upgrading libphonenumber-js: npx tsx scripts/extractPhoneMetadata.ts
import { writeFileSync } from 'node:fs';
import world from 'libphonenumber-js/max/metadata';

writeFileSync(
  'domain/identity/phoneMetadata.json',
  `${JSON.stringify({
    version: world.version,
    country_calling_codes: { 54: ['AR'] },
    countries: { AR: world.countries.AR },
    nonGeographic: {},
  })}\n`,
);
