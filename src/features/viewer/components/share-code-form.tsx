import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Row } from '@/components/ui/stack';
import { INPUT_TEXT_STYLES } from '@/constants/typography';
import { shareCodeFormSchema } from '@/domain/sharing/share-code';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/providers/services-context';

export function ShareCodeForm(): ReactNode {
  const { clipboard } = useServices();
  const navigation = useRootNavigation();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(shareCodeFormSchema),
    defaultValues: { code: '' },
  });

  // The text stays in the field, so that a mistyped code can be corrected on return.
  const submitForm = handleSubmit(({ code }) => {
    Keyboard.dismiss();
    navigation.navigate('SharedShelf', { code });
  });

  function pasteCode(): void {
    clipboard.getText().then(
      (text) => {
        setValue('code', text);
        void submitForm();
      },
      () => showErrorToast("That didn't paste"),
    );
  }

  return (
    <Card>
      <FormTextField
        control={control}
        name="code"
        label="Share code or link"
        placeholder="ABCD 2345"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        contentStyle={INPUT_TEXT_STYLES.shareCode}
        onSubmitEditing={() => void submitForm()}
      />
      <Button label="Open shelf" onPress={() => void submitForm()} />
      <Row gap="sm">
        <Button
          label="Paste"
          icon="clipboard-outline"
          variant="tonal"
          isCompact
          isFlexible
          onPress={pasteCode}
        />
        <Button
          label="Scan QR"
          icon="qr-code-outline"
          variant="tonal"
          isCompact
          isFlexible
          onPress={() => navigation.navigate('ShareCodeScanner')}
        />
      </Row>
    </Card>
  );
}
