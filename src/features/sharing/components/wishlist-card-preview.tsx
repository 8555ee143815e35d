import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/list-card';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Row } from '@/components/ui/stack';
import { SwitchRow } from '@/components/ui/switch-row';
import { findWishlistLink, type WishlistCard } from '@/domain/sharing/wishlist-card';
import { CreateLinkButton, ImageCanvas, useImageSharing } from '@/features/image-sharing';
import { useLibrary } from '@/providers/library-provider';

import { getWishlistCardHeight } from '../wishlist-card-layout';
import { WishlistArtwork } from './wishlist-artwork';

export function WishlistCardPreview({ card }: { card: WishlistCard }): ReactNode {
  const wishlistLink = useLibrary((state) => findWishlistLink(state.shareLinks));
  const [isLinkIncluded, setIsLinkIncluded] = useState(false);
  const height = getWishlistCardHeight(card);
  const { canvasRef, captureImage, shareImage, isSharing } = useImageSharing({
    height,
    fileName: 'wishlist.png',
  });

  return (
    <>
      <ScrollContent>
        <ImageCanvas
          ref={canvasRef}
          height={height}
          label={`Wishlist card: ${card.books.map((book) => book.title).join(', ')}`}
        >
          <WishlistArtwork card={card} link={isLinkIncluded ? wishlistLink : undefined} />
        </ImageCanvas>
        {wishlistLink && (
          <ListCard>
            <SwitchRow
              title="Add my shelf's QR code"
              description="Anyone with the card can open it"
              isOn={isLinkIncluded}
              onChange={setIsLinkIncluded}
            />
          </ListCard>
        )}
      </ScrollContent>
      <ScreenFooter>
        <Row gap="md">
          <CreateLinkButton captureImage={captureImage} variant="tonal" isFlexible />
          <Button
            label="Share"
            icon="share-outline"
            isFlexible
            isLoading={isSharing}
            onPress={shareImage}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}
