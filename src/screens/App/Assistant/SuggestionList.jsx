import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Card from '@components/atoms/Card';
import IconTile from '@components/atoms/IconTile';
import ListRow from '@components/molecules/ListRow';
import { selectGuide } from '@store/selectors';

/**
 * The sections closest to a question that has no answer. They are links with no quotation, because
 * a section's closest passage may be about other equipment.
 */
const SuggestionList = ({ ask, title, onOpen }) => {
  const guide = useSelector(selectGuide);
  const sections = useMemo(
    () =>
      ask.result.suggestions.flatMap(
        (sectionId) => guide?.sections.find(({ id }) => id === sectionId) ?? [],
      ),
    [ask, guide],
  );
  if (sections.length === 0) return null;

  return (
    <>
      <AppText variant="captionStrong" color="textMuted">
        {title}
      </AppText>
      <Card isDivided>
        {sections.map((section) => (
          <ListRow
            key={section.id}
            role="link"
            title={section.title}
            subtitle={section.chapter}
            leading={<IconTile icon={faBookOpen} />}
            onPress={() => onOpen({ sectionId: section.id })}
          />
        ))}
      </Card>
    </>
  );
};

export default SuggestionList;
