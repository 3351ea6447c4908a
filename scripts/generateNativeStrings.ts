import { writeGeneratedFiles } from './nativeAssets/generatedFiles';
import { createNativeStrings } from './nativeAssets/nativeStrings';

createNativeStrings().then(writeGeneratedFiles);
