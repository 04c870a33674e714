import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { useFileUpload } from '../../hooks/profile/useFileUpload';
import { ErrorMessage } from '../common/ErrorMessage';
import { IconAction } from '../common/IconAction';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { PermissionSheet } from '../common/PermissionSheet';
import { Touchable } from '../common/Touchable';
import { UserAvatar } from '../common/UserAvatar';
import { FileSourceSheet } from './FileSourceSheet';

type UploadKind = 'photo' | 'document';

function UploadPreview({ kind, objectPath }: { kind: UploadKind; objectPath: string | null }) {
  if (kind === 'photo') {
    return objectPath ? (
      <UserAvatar name="" photoUrl={objectPath} size={56} />
    ) : (
      <IconCircle icon="camera-plus-outline" color="accentText" size={56} />
    );
  }
  return objectPath ? (
    <IconCircle icon="file-check-outline" color="success" />
  ) : (
    <IconCircle icon="tray-arrow-up" color="accentText" />
  );
}

/** A form field whose value is the object path of an uploaded file. */
export function UploadField({ name, label, kind }: { name: string; label: string; kind: UploadKind }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    field: { value: objectPath, onChange },
    fieldState,
  } = useController({ name });
  const upload = useFileUpload({
    scope: kind === 'photo' ? 'profilePhotos' : 'credentials',
    fieldName: name,
    onUploaded: onChange,
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const error = upload.isUploading ? null : (upload.error ?? fieldState.error?.message);
  const idleDetail = objectPath ? t('profile.upload.uploaded') : t(`profile.upload.hints.${kind}`);

  return (
    <View style={styles.field}>
      <View style={[styles.box, Boolean(error) && styles.invalidBox]}>
        <View style={styles.row}>
          <Touchable disabled={upload.isUploading} onPress={() => setIsSheetOpen(true)} style={styles.button}>
            <ListRow
              title={label}
              detail={
                upload.isUploading
                  ? t('profile.upload.progress', { percent: Math.round(upload.progress * 100) })
                  : idleDetail
              }
              leading={<UploadPreview kind={kind} objectPath={objectPath} />}
            />
          </Touchable>
          {upload.isUploading && (
            <IconAction icon="close" label={t('common.cancel')} onPress={upload.cancelUpload} />
          )}
          {upload.canRetry && (
            <IconAction
              icon="refresh"
              color="accentText"
              label={t('common.tryAgain')}
              onPress={upload.retryUpload}
            />
          )}
        </View>
        {upload.isUploading && (
          <View aria-hidden>
            <ProgressBar progress={upload.progress} />
          </View>
        )}
      </View>
      <ErrorMessage error={error} />
      {isSheetOpen && (
        <FileSourceSheet
          title={label}
          sources={kind === 'photo' ? ['camera', 'library'] : ['camera', 'library', 'pdf']}
          onSelect={upload.uploadFromSource}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
      <PermissionSheet prompt={upload.permissionPrompt} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
  invalidBox: { borderColor: colors.danger },
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1, paddingHorizontal: 12 },
}));
