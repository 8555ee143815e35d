import { type ReactNode, useState } from 'react';

import { ListCard } from '@/components/ui/list-card';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SwitchRow } from '@/components/ui/switch-row';
import { findWishlistLink, type WishlistCard } from '@/domain/sharing/wishlist-card';
import { ImageCanvas, ImageSharingFooter, useImageSharing } from '@/features/image-sharing';
import { useLibrary } from '@/providers/library-provider';

import { getWishlistCardHeight } from '../wishlist-card-layout';
import { WishlistArtwork } from './wishlist-artwork';

export function WishlistCardPreview({ card }: { card: WishlistCard }): ReactNode {
  const wishlistLink = useLibrary((state) => findWishlistLink(state.shareLinks));
  const [isLinkIncluded, setIsLinkIncluded] = useState(false);
  const height = getWishlistCardHeight(card);
  const { canvasRef, ...imageSharing } = useImageSharing({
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
      <ImageSharingFooter {...imageSharing} />
    </>
  );
}
