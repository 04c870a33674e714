import { createFunctions } from '../../functions/src/createFunctions';
import { createDevServices } from './devServices';

export = createFunctions(createDevServices());
