import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { useTranslation } from 'react-i18next';

import Card from '@components/atoms/Card';
import IconTile from '@components/atoms/IconTile';
import SectionTitle from '@components/atoms/SectionTitle';
import ListRow from '@components/molecules/ListRow';
import { useFormatters } from '@hooks/useFormatters';

function getFlagAppearance({ flag, step, isUpdated }) {
  if (isUpdated) return { icon: faCheck, tone: 'success' };
  return {
    icon: step.kind === 'photo' ? faCamera : faFlag,
    tone: flag.kind === 'return' ? 'error' : 'warning',
  };
}

/** The steps that the install team flagged: to fix after a return, or as advice while on site. */
const FlagList = ({ flaggedSteps, isReturned, onOpenStep }) => {
  const { t } = useTranslation('install');
  const { formatRecentTime } = useFormatters();
  if (flaggedSteps.length === 0) return null;
  const total = flaggedSteps.length;

  const getSubtitle = ({ flag, updatedAt, isUpdated }) => {
    if (isUpdated && updatedAt) return t('flags.updated', { time: formatRecentTime(updatedAt) });
    const reply = flag.messages.at(-1);
    return reply ? t('review:reply.summary', { text: reply.text }) : flag.comment;
  };

  return (
    <>
      <SectionTitle>
        {isReturned ? t('flags.toFix', { total }) : t('flags.advice', { total })}
      </SectionTitle>
      <Card isDivided>
        {flaggedSteps.map((flaggedStep) => {
          const { flag, device, step } = flaggedStep;
          return (
            <ListRow
              key={flag.id}
              title={`${device.label} · ${step.label}`}
              subtitle={getSubtitle(flaggedStep)}
              leading={<IconTile {...getFlagAppearance(flaggedStep)} />}
              onPress={() => onOpenStep(flag)}
            />
          );
        })}
      </Card>
    </>
  );
};

export default FlagList;
