import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useAdapters } from '@context/AdaptersContext';
import { MAX_MESSAGE_PHOTO_COUNT } from '@domain/conversation';
import { useAction } from '@hooks/useAction';
import { selectAttachments, selectSteps } from '@store/selectors';
import { deleteAttachment, deleteAttachmentsOf } from '@store/thunks';

/**
 * Holds the id, photos and rings of the next question or message. Its photos are the attachments
 * of its id and the earlier photos that it puts a ring on. Unsent attachments go on unmount.
 * @param {string} cameraTitle
 */
export function useMessageDraft(installId, cameraTitle) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const runAction = useAction();
  const { createId } = useAdapters();
  const [id, setId] = useState(createId);
  const [rings, setRings] = useState([]);
  const submittedIdRef = useRef(null);
  const attachments = useSelector((state) => selectAttachments(state, installId, id));
  const isDownloaded = useSelector((state) => selectSteps(state, installId).length > 0);
  const attachmentIds = attachments.map((attachment) => attachment.id);
  const photoIds = [...new Set([...attachmentIds, ...rings.map(({ mediaId }) => mediaId)])];
  const isFull = photoIds.length >= MAX_MESSAGE_PHOTO_COUNT;

  const discardAttachments = useEffectEvent(() => {
    if (submittedIdRef.current === id) return;
    // A failure, as after a sign-out, leaves a photo that nothing shows.
    dispatch(deleteAttachmentsOf({ installId, ownerId: id })).catch(() => {});
  });
  useEffect(() => () => discardAttachments(), []);

  const omitRing = (mediaId) => rings.filter((ring) => ring.mediaId !== mediaId);

  return {
    installId,
    photoIds,
    rings,
    isFull,
    canTakePhoto: isDownloaded && !isFull,
    openCamera: () =>
      navigation.navigate('AttachmentCamera', { installId, ownerId: id, title: cameraTitle }),
    placeRing: (ring) => setRings([...omitRing(ring.mediaId), ring]),

    removePhoto(mediaId) {
      setRings(omitRing(mediaId));
      if (attachmentIds.includes(mediaId)) {
        runAction(deleteAttachment({ installId, attachmentId: mediaId }));
      }
    },

    /** Runs `save({ id, photoIds, rings })`, which resolves to whether it succeeded, and starts a new draft. */
    async submit(save) {
      submittedIdRef.current = id;
      setId(createId());
      setRings([]);
      if (await save({ id, photoIds, rings })) return true;
      submittedIdRef.current = null;
      setId(id);
      setRings(rings);
      return false;
    },
  };
}
