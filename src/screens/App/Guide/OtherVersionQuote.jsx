import { useTranslation } from 'react-i18next';

import AppText from '@components/atoms/AppText';
import Notice from '@components/molecules/Notice';

/** A quotation that the guide on this phone lacks, because it is from another version. */
const OtherVersionQuote = ({ text }) => {
  const { t } = useTranslation('assistant');
  return (
    <Notice tone="warning" title={t('otherVersion')}>
      <AppText selectable testID="cited-passage">
        {text}
      </AppText>
    </Notice>
  );
};

export default OtherVersionQuote;
