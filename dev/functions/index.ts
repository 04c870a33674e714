import { createFunctions } from '../../functions/src/createFunctions';
import { createDevServices } from './devServices';
import { disableKeepAlive } from './keepAlive';

disableKeepAlive();

export = createFunctions(createDevServices());
