import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SPACING } from '../../constants/theme.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useIsSlow } from '../../hooks/useIsSlow.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { pickPages } from '../../store/documents/uploadActions.js';
import { useDevice } from '../../store/services.js';
import { BottomSheet } from '../Dialogs/BottomSheet.jsx';
import { Banner } from '../Feedback/Banner.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';
import { ListRow } from '../Layout/ListRow.jsx';
import { Text } from '../Theme/Text.jsx';

const PICKER_ICONS = {
  takePhoto: 'camera-outline',
  choosePhotos: 'image-multiple-outline',
  chooseFile: 'file-outline',
};
const PERMISSION_ERROR_CODES = ['camera_denied', 'photos_denied'];

/** Offers the camera, the photo library and files, and calls `onAdded(pageId)` after `pickPages`. */
export function AddPagesSheet({
  requirement,
  title = requirement.label,
  instruction,
  carriedPages = [],
  replacedPageId,
  onAdded,
  onClose,
}) {
  const { t, translateError } = useTranslation();
  const dispatch = useDispatch();
  const { permissions } = useDevice();
  // The sheet stays open under the picker: iOS cannot present one while a modal is closing.
  const { run, error, isPending } = useAsyncAction(async (pickerName) => {
    const pageId = await dispatch(
      pickPages({ type: requirement.type, pickerName, replacedPageId, carriedPages })
    );
    if (!pageId) return;
    onClose();
    onAdded(pageId);
  });
  const isSlow = useIsSlow(isPending);

  return (
    <BottomSheet title={title} onClose={onClose}>
      {instruction && <Text variant="bodyStrong">{instruction}</Text>}
      <Banner tone="primary" icon="lightbulb-on-outline" message={requirement.guidance} />
      {PERMISSION_ERROR_CODES.includes(error?.code) ? (
        <Banner
          icon="lock-outline"
          message={translateError(error)}
          actionLabel={t('actions.openSettings')}
          onAction={permissions.openSettings}
        />
      ) : (
        <InlineError error={error} />
      )}
      <View style={styles.options}>
        {Object.entries(PICKER_ICONS).map(([pickerName, icon], index) => (
          <ListRow
            key={pickerName}
            hasDivider={index > 0}
            icon={icon}
            title={t(`screens.addPages.${pickerName}`)}
            titleVariant="bodyStrong"
            onPress={() => run(pickerName)}
          />
        ))}
      </View>
      <Text variant="caption" color="muted">
        {t(isSlow ? 'screens.addPages.preparing' : 'screens.addPages.limits')}
      </Text>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ options: { marginHorizontal: -SPACING.lg } });
