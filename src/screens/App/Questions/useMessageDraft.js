import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useAdapters } from '@context/AdaptersContext';
import { MAX_MESSAGE_PHOTO_COUNT } from '@domain/conversation';
import { useAction } from '@hooks/useAction';
import { useStoredDraft } from '@hooks/useStoredDraft';
import { selectAttachments, selectMessageDraft, selectSteps } from '@store/selectors';
import { deleteAttachment, deleteAttachmentsOf } from '@store/thunks';

/**
 * Holds the id, text, photos and rings of the next question or message, and stores them until it is
 * sent or discarded. Its photos are the attachments of its id and the earlier photos that it puts a
 * ring on.
 * @param {{ installId: string, draftId: string, cameraTitle?: string }} options the draft is text
 *   only without `cameraTitle`. A new `draftId` needs a remount.
 */
export function useMessageDraft({ installId, draftId, cameraTitle }) {
  const navigation = useNavigation();
  const runAction = useAction();
  const { createId } = useAdapters();
  const { restoredValues, saveValues, deleteValues } = useStoredDraft(
    installId,
    draftId,
    selectMessageDraft,
  );
  const createEmptyValues = () => ({ id: createId(), text: '', rings: [] });
  const [{ id, text, rings }, setValues] = useState(() => restoredValues ?? createEmptyValues());
  const attachments = useSelector((state) => selectAttachments(state, installId, id));
  const isDownloaded = useSelector((state) => selectSteps(state, installId).length > 0);
  const attachmentIds = attachments.map((attachment) => attachment.id);
  const photoIds = [...new Set([...attachmentIds, ...rings.map(({ mediaId }) => mediaId)])];
  const isFull = photoIds.length >= MAX_MESSAGE_PHOTO_COUNT;

  function changeValues(changes) {
    setValues((values) => ({ ...values, ...changes }));
    saveValues({ id, text, rings, ...changes });
  }

  const omitRing = (mediaId) => rings.filter((ring) => ring.mediaId !== mediaId);

  return {
    installId,
    text,
    photoIds,
    rings,
    isFull,
    hasContent: text.trim() !== '' || photoIds.length > 0,
    canTakePhoto: Boolean(cameraTitle) && isDownloaded && !isFull,
    setText: (nextText) => changeValues({ text: nextText }),
    placeRing: (ring) => changeValues({ rings: [...omitRing(ring.mediaId), ring] }),

    /** Stores the id first, so that the photo has its owner after a termination. */
    openCamera() {
      saveValues({ id, text, rings });
      navigation.navigate('AttachmentCamera', { installId, ownerId: id, title: cameraTitle });
    },

    removePhoto(mediaId) {
      changeValues({ rings: omitRing(mediaId) });
      if (attachmentIds.includes(mediaId)) {
        runAction(deleteAttachment({ installId, attachmentId: mediaId }));
      }
    },

    discard() {
      setValues(createEmptyValues());
      deleteValues();
      runAction(deleteAttachmentsOf({ installId, ownerId: id }));
    },

    /**
     * Empties the form, and runs `save({ id, photoIds, rings })`, which resolves to whether it
     * succeeded. The stored draft stays until then, so that a termination loses nothing.
     */
    async submit(save) {
      setValues(createEmptyValues());
      const isSaved = await save({ id, photoIds, rings });
      if (isSaved) deleteValues();
      else setValues({ id, text, rings });
      return isSaved;
    },
  };
}
