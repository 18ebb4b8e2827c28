import { createServerContext } from '../functions/src/common/createServerContext';
import { createFunctions } from '../functions/src/createFunctions';

export = createFunctions({ context: createServerContext() });
