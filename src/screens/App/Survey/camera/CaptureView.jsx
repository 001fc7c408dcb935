import { useTranslation } from 'react-i18next';

import { getMinPhotos } from '@domain/answer';
import { addPhoto } from '@store/thunks';

import ExamplePhoto from '../steps/ExamplePhoto';
import ShutterView from './ShutterView';

/** Takes photos, and stays open until the step has its minimum. */
const CaptureView = ({ target, device, stepEvaluation, onClose }) => {
  const { t } = useTranslation('survey');
  const { step, value: photoCount } = stepEvaluation;
  const minPhotos = getMinPhotos(step);
  const position =
    photoCount < minPhotos
      ? t('camera.photoPosition', { number: photoCount + 1, total: minPhotos })
      : t('photo.title', { number: photoCount + 1 });

  return (
    <ShutterView
      title={step.label}
      subtitle={`${device.label} · ${position}`}
      hint={step.hint ?? step.prompt}
      isLastPhoto={photoCount + 1 >= minPhotos}
      createSaveAction={(picture) => addPhoto({ ...target, picture })}
      onClose={onClose}
    >
      {step.examplePhoto && <ExamplePhoto photo={step.examplePhoto} />}
    </ShutterView>
  );
};

export default CaptureView;
