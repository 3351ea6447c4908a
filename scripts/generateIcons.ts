import { writeGeneratedFiles } from './nativeAssets/generatedFiles';
import { createIcons } from './nativeAssets/icons';

writeGeneratedFiles(createIcons());
