import { useWindowDimensions, View } from 'react-native';

import AppText from '@components/atoms/AppText';
import { useStyles } from '@hooks/useStyles';

import GuideMarkdown from './GuideMarkdown';
import { createStyles } from './GuideTableRow.styles';

/** Below this width per column, at the normal font size, a row is stacked instead. */
const MIN_COLUMN_WIDTH = 90;

/** Returns a flex weight per column. The square root keeps short columns from being squeezed. */
function getColumnWeights(tableRows) {
  return tableRows[0].headings.map((heading, column) =>
    Math.sqrt(Math.max(heading.length, ...tableRows.map(({ cells }) => cells[column].length), 1)),
  );
}

const hasImage = ({ cells }) => cells.some((cell) => cell.includes('!['));

const ColumnHeading = (textProps) => (
  <AppText variant="captionStrong" color="textMuted" {...textProps} />
);

/** One row of a table, preceded by the headings when it is the first. A row is a citable passage. */
const GuideTableRow = ({ row, tableRows, isCited }) => {
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const isStacked =
    width / row.cells.length < MIN_COLUMN_WIDTH * fontScale || tableRows.some(hasImage);
  const hasHeadingRow = !isStacked && row.headings.some(Boolean);
  const weights = getColumnWeights(tableRows);
  const shownCells = row.cells
    .map((cell, column) => ({ cell, column }))
    .filter(({ cell }) => cell !== '' || !isStacked);
  const isFirst = row.index === 0;
  const rowStyle = [
    styles.row,
    isStacked && styles.stackedRow,
    isFirst && !hasHeadingRow && styles.firstRow,
    row === tableRows.at(-1) && styles.lastRow,
    isCited && styles.citedRow,
  ];

  return (
    <>
      {isFirst && hasHeadingRow && (
        <View style={[styles.row, styles.firstRow, styles.headingRow]}>
          {row.headings.map((heading, column) => (
            <ColumnHeading key={column} style={{ flex: weights[column] }}>
              {heading}
            </ColumnHeading>
          ))}
        </View>
      )}
      <View style={rowStyle}>
        {shownCells.map(({ cell, column }) => (
          <View key={column} style={!isStacked && { flex: weights[column] }}>
            {isStacked && row.headings[column] !== '' && (
              <ColumnHeading>{row.headings[column]}</ColumnHeading>
            )}
            <GuideMarkdown
              markdown={cell}
              variant={column === 0 ? 'bodyStrong' : 'body'}
              isInline
            />
          </View>
        ))}
      </View>
    </>
  );
};

export default GuideTableRow;
