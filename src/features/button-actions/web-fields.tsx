import { useRouter } from 'expo-router';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Clipboard } from '../../platform/clipboard';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Row, RowGroup } from '../../ui/row';
import { SPACING } from '../../ui/theme';
import type { ActionDraft } from './action-draft';
import { BODY_FORMATS, HTTP_METHODS, WEBHOOK_METHODS } from './button-action';
import { ActionNameField, DraftChoice, DraftTextField } from './draft-fields';

interface WebFieldsProps {
  clipboard: Clipboard;
}

function UrlField({
  clipboard,
  ...texts
}: WebFieldsProps & { label: string; helperText?: string }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext<ActionDraft>();
  const url = useWatch<ActionDraft, 'url'>({ name: 'url' });
  const pasteUrl = async () => {
    const text = await clipboard.readText();
    setValue('url', text.trim(), { shouldDirty: true, shouldValidate: true });
  };
  const pasteButton = (
    <IconButton
      icon="content-paste"
      tone="primary"
      label={t('buttonActions.editor.paste')}
      onPress={() => void pasteUrl()}
    />
  );

  return (
    <DraftTextField
      name="url"
      {...texts}
      placeholder="https://"
      inputMode="url"
      trailing={url === '' && pasteButton}
    />
  );
}

export function HttpFields({ clipboard }: WebFieldsProps) {
  const { t } = useTranslation();
  const method = useWatch<ActionDraft, 'method'>({ name: 'method' });

  return (
    <>
      <Card style={{ gap: SPACING.gap }}>
        <UrlField clipboard={clipboard} label={t('buttonActions.editor.url')} />
        <DraftChoice
          name="method"
          label={t('buttonActions.editor.method')}
          options={HTTP_METHODS.map((value) => ({ value, label: value }))}
        />
        <ActionNameField />
      </Card>
      {method !== 'GET' && (
        <Card style={{ gap: SPACING.gap }}>
          <DraftTextField
            name="body"
            label={t('buttonActions.editor.body')}
            helperText={t('buttonActions.editor.bodyHint')}
            multiline
          />
          <DraftChoice
            name="bodyFormat"
            label={t('buttonActions.editor.bodyFormat')}
            options={BODY_FORMATS.map((value) => ({
              value,
              label: t(`buttonActions.editor.bodyFormats.${value}`),
            }))}
          />
        </Card>
      )}
      <Card>
        <DraftTextField
          name="headers"
          label={t('buttonActions.editor.headers')}
          helperText={t('buttonActions.editor.headersHint')}
          multiline
        />
      </Card>
    </>
  );
}

export function WebhookFields({ clipboard }: WebFieldsProps) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <>
      <Card style={{ gap: SPACING.gap }}>
        <UrlField
          clipboard={clipboard}
          label={t('buttonActions.editor.webhookUrl')}
          helperText={t('buttonActions.editor.urlHint')}
        />
        <DraftChoice
          name="webhookMethod"
          label={t('buttonActions.editor.method')}
          options={WEBHOOK_METHODS.map((value) => ({ value, label: value }))}
        />
        <ActionNameField />
      </Card>
      <RowGroup>
        <Row
          icon="help-circle-outline"
          tone="blue"
          title={t('buttonActions.editor.findWebhook')}
          onPress={() => router.push('/help/webhooks')}
        />
      </RowGroup>
    </>
  );
}
