import { useFormField } from '../../hooks/forms.js';
import { useOfficers } from '../../hooks/years.js';
import { PreparedHint } from '../global/index.js';

function OfficeHint({ member }) {
  const { value } = useFormField('position');
  const { data: officers } = useOfficers();
  const isChanged = (value ?? '') !== (member?.position ?? '');
  return isChanged && <PreparedHint from={officers?.nextSeatsOn} />;
}

export default OfficeHint;
