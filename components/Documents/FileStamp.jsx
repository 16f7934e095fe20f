import { extensionOf } from '../../utils/files.js';
import { Stamp } from '../global/index.js';

function FileStamp({ name }) {
  return <Stamp caption={extensionOf(name)} icon="document-text-outline" />;
}

export default FileStamp;
