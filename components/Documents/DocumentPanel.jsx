import { View } from 'react-native';
import { Panel } from '../global/index.js';
import DocumentRow from './DocumentRow.jsx';

/** A few documents over an optional `action`. With neither, it is nothing. */
function DocumentPanel({ icon = 'attach-outline', title, documents, action }) {
  if (documents.length === 0 && !action) return null;
  return (
    <Panel icon={icon} title={title}>
      {documents.map(document => (
        <DocumentRow key={document.id} document={document} />
      ))}
      {action && <View className="p-3">{action}</View>}
    </Panel>
  );
}

export default DocumentPanel;
