import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Card from '@components/atoms/Card';
import IconTile from '@components/atoms/IconTile';
import ListRow from '@components/molecules/ListRow';
import { listClosestPassages } from '@domain/guide-search/index';
import { selectGuide, selectGuideIndex, selectSteps } from '@store/selectors';

/** A passage is cut only at its end, because its start can hold a condition or a "never". */
const SNIPPET_LINE_COUNT = 2;

/** Returns the suggested sections that this phone's guide has, each with its closest passage, if any. */
function useSuggestions(ask) {
  const guide = useSelector(selectGuide);
  const guideIndex = useSelector(selectGuideIndex);
  const steps = useSelector((state) => selectSteps(state, ask.installId));

  return useMemo(() => {
    const passages = listClosestPassages(guideIndex, { ...ask, steps });
    return ask.result.suggestions.flatMap((sectionId) => {
      const section = guide?.sections.find(({ id }) => id === sectionId);
      const passage = passages.find((each) => each.sectionId === sectionId);
      return section ? { section, passage } : [];
    });
  }, [ask, guide, guideIndex, steps]);
}

/** The sections closest to a question that has no answer. */
const SuggestionList = ({ ask, title, onOpen }) => {
  const suggestions = useSuggestions(ask);
  if (suggestions.length === 0) return null;

  return (
    <>
      <AppText variant="captionStrong" color="textMuted">
        {title}
      </AppText>
      <Card isDivided>
        {suggestions.map(({ section, passage }) => (
          <ListRow
            key={section.id}
            role="link"
            title={section.title}
            leading={<IconTile icon={faBookOpen} />}
            onPress={() => onOpen({ sectionId: section.id, passageIndex: passage?.passageIndex })}
          >
            <AppText variant="caption" color="textMuted" numberOfLines={SNIPPET_LINE_COUNT}>
              {passage?.text ?? section.chapter}
            </AppText>
          </ListRow>
        ))}
      </Card>
    </>
  );
};

export default SuggestionList;
