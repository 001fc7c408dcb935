import { useTranslation } from 'react-i18next';

import Notice from '@components/molecules/Notice';
import { useProblemMessage } from '@hooks/useProblemMessage';

/** Says why the form's value is invalid. Renders nothing for a valid or empty one. */
const ProblemNotice = ({ form }) => {
  const { t } = useTranslation('survey');
  const getProblemMessage = useProblemMessage();
  if (!form.problem) return null;
  return (
    <Notice
      tone="error"
      title={getProblemMessage(form.problem)}
      message={form.saveError || form.value === null ? null : t('countsAsBlank')}
    />
  );
};

export default ProblemNotice;
