import AppText from '../../../components/ui/AppText';
import Dialog from '../../../components/ui/Dialog';
import { common } from '../../../constants/wording/common';
import { terms } from '../../../content/data/licences.json';

const TermsDialog = ({ name, copyright, licences, onClose }) => (
  <Dialog title={name} quiet={{ label: common.close, onPress: onClose }}>
    {copyright !== '' && <AppText variant="label">{copyright}</AppText>}
    {licences
      .flatMap(licence => terms[licence])
      .map((paragraph, index) => (
        <AppText key={index} variant="caption" tone="inkSoft">
          {paragraph}
        </AppText>
      ))}
  </Dialog>
);

export default TermsDialog;
