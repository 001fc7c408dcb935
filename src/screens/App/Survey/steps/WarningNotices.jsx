import Notice from '@components/molecules/Notice';

import GuideLink from '../GuideLink';

/** The template's wiring or gap rules that an answer breaks, each with its guide section. */
const WarningNotices = ({ target, warnings }) =>
  warnings.map(({ message, guideSectionId }) => (
    <Notice key={message} tone="warning" message={message}>
      <GuideLink target={target} sectionId={guideSectionId} color="warning" />
    </Notice>
  ));

export default WarningNotices;
