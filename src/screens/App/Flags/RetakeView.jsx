import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ShutterView from '@screens/App/Survey/camera/ShutterView';
import ExamplePhoto from '@screens/App/Survey/steps/ExamplePhoto';
import { selectFlags } from '@store/selectors';
import { retakePhoto } from '@store/thunks';

/** Takes one photo in place of a ringed one, with the reviewer's comment as the hint. */
const RetakeView = ({ target, device, stepEvaluation: { step }, replacedPhotoId, onClose }) => {
  const { t } = useTranslation('review');
  const comments = useSelector((state) => selectFlags(state, target.installId))
    .filter(({ rings }) => rings.some(({ mediaId }) => mediaId === replacedPhotoId))
    .map(({ comment }) => comment);

  return (
    <ShutterView
      title={step.label}
      subtitle={t('retake.subtitle', { device: device.label })}
      hint={comments.join(' ') || step.prompt}
      isLastPhoto
      createSaveAction={(picture) => retakePhoto({ ...target, replacedPhotoId, picture })}
      onClose={onClose}
    >
      {step.examplePhoto && <ExamplePhoto photo={step.examplePhoto} />}
    </ShutterView>
  );
};

export default RetakeView;
