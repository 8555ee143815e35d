import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/list-card';
import { RowContent } from '@/components/ui/row-content';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SplitColumns } from '@/components/ui/split-columns';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { RADII } from '@/constants/layout';
import { removeRepeatedTitles } from '@/domain/book-entry/spine-titles';
import { formatCount } from '@/domain/text/format-number';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';

import { type SpineTitle, SpineTitleRow } from './spine-title-row';
import type { RecognizedShelf } from '../../hooks/use-spine-recognition';

interface SpineTitleEditorProps {
  shelf: RecognizedShelf;
  onEdit: () => void;
  onRetake: () => void;
  onSubmit: (titles: string[]) => void;
}

/** The recognised titles, each editable and with a checkbox. */
export function SpineTitleEditor({
  shelf,
  onEdit,
  onRetake,
  onSubmit,
}: SpineTitleEditorProps): ReactNode {
  const isTwoPane = useIsTwoPane();
  const [titles, setTitles] = useState(() =>
    shelf.titles.map((text) => ({ text, isSelected: true })),
  );
  const selectedTitles = removeRepeatedTitles(
    titles
      .filter((title) => title.isSelected)
      .map((title) => title.text.trim())
      .filter((text) => text !== ''),
  );

  function updateTitle(changedIndex: number, changedTitle: SpineTitle): void {
    setTitles(titles.map((title, index) => (index === changedIndex ? changedTitle : title)));
    onEdit();
  }

  const summary = (
    <>
      <Image
        source={{ uri: shelf.photoUri }}
        accessibilityLabel="Your shelf photo"
        style={[styles.photo, isTwoPane && styles.largePhoto]}
      />
      <Row gap="md">
        <RowContent
          accessory={
            <Button
              label="Retake"
              icon="camera-outline"
              variant="outlined"
              isCompact
              onPress={onRetake}
            />
          }
        >
          <Text role="heading" variant="heading">
            {formatCount(titles.length, 'title')} found
          </Text>
          <Text variant="caption" color="textMuted">
            Fix any slips, and untick whatever isn’t a title.
          </Text>
        </RowContent>
      </Row>
    </>
  );
  const titleList = (
    <ListCard>
      {titles.map((title, index) => (
        <SpineTitleRow
          key={index}
          index={index}
          value={title}
          onChange={(value) => updateTitle(index, value)}
        />
      ))}
    </ListCard>
  );

  return (
    <>
      <ScrollContent isWide={isTwoPane}>
        <SplitColumns left={summary} right={titleList} />
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={`Add ${formatCount(selectedTitles.length, 'title')}`}
          icon="search"
          isDisabled={selectedTitles.length === 0}
          onPress={() => onSubmit(selectedTitles)}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 5 / 2, borderRadius: RADII.card },
  largePhoto: { aspectRatio: 4 / 3 },
});
