import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@components/atoms/Button';
import IconButton from '@components/atoms/IconButton';
import EmptyState from '@components/molecules/EmptyState';
import ActionDock from '@components/organisms/ActionDock';
import Screen from '@components/organisms/Screen';
import ScreenHeader from '@components/organisms/ScreenHeader';
import ScreenScrollView from '@components/organisms/ScreenScrollView';
import { useStepContext } from '@hooks/useStepContext';
import { selectGuide } from '@store/selectors';

import GuideDownloadView from './GuideDownloadView';
import OtherVersionQuote from './OtherVersionQuote';
import { findQuotedPassage } from './quotes';
import SectionReader from './SectionReader';
import { useGuideNavigation } from './useGuideNavigation';

const MissingSectionView = ({ onSearch }) => {
  const { t } = useTranslation('guide');
  return (
    <ScreenScrollView>
      <EmptyState
        icon={faBookOpen}
        title={t('missingSection.title')}
        message={t('missingSection.message')}
      >
        <Button isLarge variant="tonal" label={t('search')} onPress={onSearch} />
      </EmptyState>
    </ScreenScrollView>
  );
};

const GuideSectionScreen = ({ route }) => {
  const { t } = useTranslation('guide');
  const { sectionId, passageIndex, quotedText } = route.params;
  const { target, openSearch, returnToStep } = useGuideNavigation();
  const stepContext = useStepContext(target);
  const guide = useSelector(selectGuide);
  const sectionIndex = guide?.sections.findIndex(({ id }) => id === sectionId);
  const section = guide?.sections[sectionIndex];
  const quotedPassage = quotedText && findQuotedPassage(guide, { sectionId, text: quotedText });
  const otherVersionText = quotedPassage ? null : quotedText;

  return (
    <Screen background="surface">
      <ScreenHeader
        title={t('title')}
        subtitle={section?.chapter}
        actions={
          section && (
            <IconButton
              icon={faMagnifyingGlass}
              color="onHeader"
              label={t('search')}
              onPress={openSearch}
            />
          )
        }
      />
      {!section && otherVersionText && (
        <ScreenScrollView>
          <OtherVersionQuote text={otherVersionText} />
        </ScreenScrollView>
      )}
      {!guide && !otherVersionText && <GuideDownloadView />}
      {guide && !section && !otherVersionText && <MissingSectionView onSearch={openSearch} />}
      {section && (
        <SectionReader
          section={section}
          nextSection={guide.sections[sectionIndex + 1]}
          citedPassageIndex={quotedPassage?.passageIndex ?? passageIndex}
          otherVersionText={otherVersionText}
        />
      )}
      {stepContext && (
        <ActionDock
          primary={{
            variant: 'tonal',
            icon: faArrowLeft,
            label: t('backToStep', { step: stepContext.label }),
            onPress: returnToStep,
          }}
        />
      )}
    </Screen>
  );
};

export default GuideSectionScreen;
