import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { suggestExcerpt } from '@/domain/quotes/quote-cards';
import { CreateLinkButton } from '@/features/image-sharing';

import { ExcerptSheet } from './excerpt-sheet';
import { TemplatePicker } from './template-picker';
import type { CardEditor } from '../hooks/use-card-editor';

const SHAPE_OPTIONS = [
  { value: 'square', label: 'Square' },
  { value: 'portrait', label: 'Portrait' },
  { value: 'story', label: 'Story' },
] as const;

interface CardControlsProps {
  editor: CardEditor;
  quoteText: string;
  isOverflowing: boolean;
}

export function CardControls({ editor, quoteText, isOverflowing }: CardControlsProps): ReactNode {
  const { design, updateDesign } = editor;
  const [isExcerptOpen, setIsExcerptOpen] = useState(false);
  const cardText = design.excerptText ?? quoteText;
  return (
    <Column gap="md">
      <TemplatePicker
        templateId={design.templateId}
        onChange={(templateId) => updateDesign({ templateId })}
      />
      <ChipGroup
        label="Shape"
        options={SHAPE_OPTIONS}
        value={design.aspectRatio}
        onChange={(aspectRatio) => updateDesign({ aspectRatio })}
        isSegmented
      />
      {isOverflowing ? (
        <Notice
          icon="cut"
          title="Too long to read on this card"
          message="Choose an excerpt, or try a taller shape."
        >
          <Button label="Choose an excerpt" isCompact onPress={() => setIsExcerptOpen(true)} />
        </Notice>
      ) : (
        <CardActions editor={editor} onEditExcerpt={() => setIsExcerptOpen(true)} />
      )}
      {isExcerptOpen && (
        <ExcerptSheet
          quoteText={quoteText}
          initialText={isOverflowing ? suggestExcerpt(cardText) : cardText}
          onChange={(excerptText) => updateDesign({ excerptText })}
          onClose={() => setIsExcerptOpen(false)}
        />
      )}
    </Column>
  );
}

function CardActions({
  editor,
  onEditExcerpt,
}: {
  editor: CardEditor;
  onEditExcerpt: () => void;
}): ReactNode {
  const isSaved = editor.savedCard !== undefined;
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Button
          label={isSaved ? 'Saved' : 'Save'}
          icon={isSaved ? 'checkmark' : 'download-outline'}
          variant="tonal"
          isFlexible
          isDisabled={isSaved}
          onPress={editor.saveDesign}
        />
        <Button
          label="Share"
          icon="share-outline"
          isFlexible
          isLoading={editor.sharing.isSharing}
          onPress={editor.shareCard}
        />
      </Row>
      <Row gap="sm">
        <Button
          label="Excerpt"
          icon="cut-outline"
          variant="text"
          isCompact
          isFlexible
          onPress={onEditExcerpt}
        />
        <CreateLinkButton
          captureImage={editor.sharing.captureImage}
          onBeforeCreate={editor.checkAccess}
          isCompact
          isFlexible
        />
      </Row>
    </Column>
  );
}
