import { bundleFunctions } from './lib/bundleFunctions';
import { script } from './lib/programs';

script(() => bundleFunctions('functions'));
