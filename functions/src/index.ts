import { createFunctions } from './createFunctions';
import { createProductionServices } from './services/productionServices';

export = createFunctions(createProductionServices());
