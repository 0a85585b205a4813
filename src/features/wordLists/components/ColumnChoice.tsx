import {normalizeText, truncateText} from '@phrasetrail/text';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ListGroup, ListRow} from '@ui/components';
import {MenuSheet} from '@ui/overlays';
import {cleanCell, type WordColumns, type WordTable} from '@core/formats';

const ROLES = ['word', 'definition'] as const;
const SAMPLE_ROW_COUNT = 8;
const MAX_SAMPLE_LENGTH = 44;

type Role = (typeof ROLES)[number];

interface Props {
  table: WordTable;
  columns: WordColumns;
  onChange(columns: WordColumns): void;
}

/** Choosing the other role's column swaps the two. */
function assignColumn(
  columns: WordColumns,
  role: Role,
  index: number | null,
): WordColumns {
  const otherRole = role === 'word' ? 'definition' : 'word';
  const isSwap = index === columns[otherRole];
  return {
    ...columns,
    [role]: index,
    ...(isSwap && {[otherRole]: columns[role]}),
  };
}

function getSample({rows}: WordTable, index: number): string {
  const cells = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(row => cleanCell(row[index]));
  return truncateText(
    normalizeText(cells.filter(Boolean).join(' · ')),
    MAX_SAMPLE_LENGTH,
  ).replace(/ ·…$/, ' …');
}

export function ColumnChoice({table, columns, onChange}: Props) {
  const {t} = useTranslation('wordLists', {keyPrefix: 'columns'});
  const [openRole, setOpenRole] = useState<Role | null>(null);
  const indexesByRole = {
    word: table.columnIndexes,
    // Without a definition column to swap with, the word keeps its column.
    definition: [...table.columnIndexes, null].filter(
      index => columns.definition !== null || index !== columns.word,
    ),
  };

  function getLabel(index: number | null): string {
    if (index === null) {
      return t('none');
    }
    const position = table.columnIndexes.indexOf(index) + 1;
    return cleanCell(table.header[index]) || t('numbered', {position});
  }

  return (
    <>
      <ListGroup>
        {ROLES.map(role => (
          <ListRow
            key={role}
            testID={`${role}-column-row`}
            role="button"
            label={t(role)}
            value={getLabel(columns[role])}
            onPress={() => setOpenRole(role)}
          />
        ))}
      </ListGroup>
      {openRole && (
        <MenuSheet
          title={t(openRole)}
          items={indexesByRole[openRole].map(index => ({
            label: getLabel(index),
            description:
              index === null ? t('noneDescription') : getSample(table, index),
            isSelected: index === columns[openRole],
            onPress: () => onChange(assignColumn(columns, openRole, index)),
          }))}
          onClose={() => setOpenRole(null)}
        />
      )}
    </>
  );
}
