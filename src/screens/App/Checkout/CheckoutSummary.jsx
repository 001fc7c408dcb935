import { useTranslation } from 'react-i18next';

import { listExceptions } from '@domain/exceptions';
import { useDeepSelector } from '@hooks/useDeepSelector';
import UnheardDeviceList from '@screens/App/CheckIns/UnheardDeviceList';
import ExceptionList from '@screens/App/Incidents/ExceptionList';
import { selectEvaluation } from '@store/selectors';

import BlankSummary from './BlankSummary';
import DeviceCounts from './DeviceCounts';
import NothingInstalledNotice from './NothingInstalledNotice';
import UnratedChecks from './UnratedChecks';

/** What comes before the full read-back: the counts, the exceptions, the blanks and the silent devices. */
const CheckoutSummary = ({ install, onOpenStep }) => {
  const { t } = useTranslation('incidents');
  const evaluation = useDeepSelector((state) => selectEvaluation(state, install.id));
  const exceptions = listExceptions(evaluation);

  return (
    <>
      <DeviceCounts evaluation={evaluation} exceptions={exceptions} />
      {install.isOpen && evaluation.devices.length === 0 && (
        <NothingInstalledNotice installId={install.id} />
      )}
      <ExceptionList
        installId={install.id}
        title={t('checkout.tellManager')}
        exceptions={exceptions.filter(({ type }) => type !== 'unrated')}
      />
      <BlankSummary evaluation={evaluation} isEditable={install.isOpen} onOpenStep={onOpenStep} />
      <UnheardDeviceList install={install} evaluation={evaluation} onOpenStep={onOpenStep} />
      <UnratedChecks
        checks={exceptions.filter(({ type }) => type === 'unrated')}
        onOpenStep={onOpenStep}
      />
    </>
  );
};

export default CheckoutSummary;
