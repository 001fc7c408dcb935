import { useSelector } from 'react-redux';

import NotInstalledPage from '@screens/App/Incidents/NotInstalledPage';
import { selectDeviceEvaluation } from '@store/selectors';

import AnswerPage from './AnswerPage';
import CommissionPage from './CommissionPage';
import MissingDeviceView from './MissingDeviceView';
import { getPageIndex } from './surveyOrder';

/** One device's survey, one step a page. The open step is the route's `stepId`. */
const SurveyScreen = ({ route }) => {
  const { installId, deviceId, stepId } = route.params;
  const evaluation = useSelector((state) => selectDeviceEvaluation(state, installId, deviceId));
  if (!evaluation) return <MissingDeviceView />;
  if (evaluation.notInstalled)
    return <NotInstalledPage key={deviceId} installId={installId} evaluation={evaluation} />;

  const stepEvaluation = evaluation.steps[getPageIndex(evaluation, stepId)];
  if (!stepEvaluation) {
    return <CommissionPage key={deviceId} installId={installId} evaluation={evaluation} />;
  }
  return (
    <AnswerPage
      key={`${deviceId}:${stepEvaluation.step.id}`}
      installId={installId}
      evaluation={evaluation}
      stepEvaluation={stepEvaluation}
    />
  );
};

export default SurveyScreen;
