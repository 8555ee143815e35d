import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SplitColumns } from '@/components/ui/split-columns';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';

import { MainFields } from './main-fields';
import { MoreDetails } from './more-details';
import { ShelvesField } from './shelves-field';
import { StatusField } from './status-field';
import type { BookFieldProps } from '../../hooks/use-book-form';

interface BookFormProps extends BookFieldProps {
  onSubmit: () => void;
  /** Shown above the fields. */
  notice?: ReactNode;
  shouldFocusTitle?: boolean;
  isStatusLocked?: boolean;
  /** Shows every status and the optional details from the start. */
  isExpanded?: boolean;
  /** For a form that has only half of a landscape tablet. */
  isSingleColumn?: boolean;
}

/** The fields of a book and the Save button, for adding and for editing. */
export function BookForm({
  control,
  onSubmit,
  notice,
  shouldFocusTitle = false,
  isStatusLocked = false,
  isExpanded = false,
  isSingleColumn = false,
}: BookFormProps): ReactNode {
  const hasTwoColumns = useIsTwoPane() && !isSingleColumn;
  const mainFields = (
    <>
      {notice}
      <MainFields control={control} shouldFocusTitle={shouldFocusTitle} />
      <StatusField control={control} isLocked={isStatusLocked} isCompact={!isExpanded} />
      <ShelvesField control={control} />
    </>
  );
  const moreDetails = <MoreDetails control={control} isAlwaysOpen={isExpanded || hasTwoColumns} />;

  return (
    <>
      <ScrollContent isWide={hasTwoColumns}>
        {isSingleColumn ? (
          <>
            {mainFields}
            {moreDetails}
          </>
        ) : (
          <SplitColumns left={mainFields} right={moreDetails} />
        )}
      </ScrollContent>
      <ScreenFooter>
        <Button label="Save" onPress={onSubmit} />
      </ScreenFooter>
    </>
  );
}
