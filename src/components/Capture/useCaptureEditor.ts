import { useMemo, useRef, useState } from 'react';
import type { TextInputSelectionChangeEvent } from 'react-native';
import { applyCompletion, getCompletion } from '../../domain/capture/completion';
import type { MarkerKind } from '../../domain/capture/markers';
import { parseCapture } from '../../domain/capture/parseCapture';
import { findTextEdit } from '../../domain/capture/textEdits';
import type { TextRange } from '../../domain/capture/types';
import {
  dismissRange,
  editDraft,
  editTitle,
  getDraftStatus,
  joinDraft,
  mergeList,
} from '../../domain/captureDraft/captureDraft';
import { insertMarker, isCompletionUseful } from '../../domain/captureDraft/markerInput';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useLanguage } from '../../i18n';
import { getCaptureDraft } from '../../redux/localValues/captureDrafts';
import { selectCaptureNames } from '../../redux/selectors/capture';
import type { TextInputRef } from '../TextInput/TextInput';
import { useStaleTextFilter } from './useStaleTextFilter';
import { useSubmitCapture } from './useSubmitCapture';

export type CaptureEditor = ReturnType<typeof useCaptureEditor>;

interface CaptureEditorOptions {
  /** A hidden editor announces nothing, because a visible one may share its draft. */
  isVisible?: boolean;
  onAdded?: (itemCount: number) => void;
}

/** The state and actions of one capture editor: for the goal `goalId`, or for the Inbox. */
export function useCaptureEditor(
  goalId: string | null,
  { isVisible = true, onAdded }: CaptureEditorOptions = {},
) {
  const { haptics, localization } = useServices();
  const language = useLanguage();
  const referenceDate = useToday();
  const names = useAppSelector((state) => selectCaptureNames(state, goalId));
  const [draft, setDraft] = useLocalValue(getCaptureDraft(goalId));
  const { submitItem, submitList } = useSubmitCapture(goalId, onAdded);
  const { recordSubmission, removeStaleText } = useStaleTextFilter();
  const titleRef = useRef<TextInputRef>(null);
  const [cursorIndex, setCursorIndex] = useState(draft.text.length);
  // The selection is controlled only from a programmatic edit until the field's next event.
  const [selection, setSelection] = useState<TextRange>();
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);

  const status = useMemo(() => getDraftStatus(draft), [draft]);
  const isList = status === 'list' || status === 'tooManyLines';
  const { dismissedRanges } = draft;
  // Only text that can be saved is parsed, which bounds the work of a keystroke.
  const isParsed = status === 'ready';
  const tokens = useMemo(() => {
    const regionCode = localization.getRegionCode();
    const options = { ...names, referenceDate, regionCode, dismissedRanges };
    return isParsed ? parseCapture(joinDraft(draft), options).tokens : [];
  }, [dismissedRanges, draft, isParsed, localization, names, referenceDate]);

  const candidate = isParsed && getCompletion(draft.text, cursorIndex, { ...names, language });
  const completionState = { tokens, dismissedRanges, canNameGoal: goalId === null };
  const completion = candidate && isCompletionUseful(candidate, completionState) ? candidate : null;

  function replaceTitle(edit: { text: string; cursorIndex: number }) {
    setDraft(editDraft(draft, { text: edit.text }));
    setCursorIndex(edit.cursorIndex);
    setSelection({ start: edit.cursorIndex, end: edit.cursorIndex });
    haptics.playEffect('selection');
    titleRef.current?.focus();
  }

  /** Focuses the title first, so that the keyboard stays open when the details field goes. */
  function startNextItem() {
    titleRef.current?.focus();
    setIsDetailsOpen(false);
    setSelection(undefined);
  }

  return {
    goalId,
    isVisible,
    draft,
    status,
    isList,
    tokens,
    completion,
    titleRef,
    selection,
    isDetailsOpen,
    hasDetails: isDetailsOpen || draft.details !== '',
    changeTitle(fieldText: string) {
      const text = removeStaleText(fieldText);
      const { start, insertedText } = findTextEdit(draft.text, text);
      setDraft(editTitle(draft, text));
      setCursorIndex(start + insertedText.length);
      setSelection(undefined);
    },
    changeSelection({ nativeEvent }: TextInputSelectionChangeEvent) {
      setCursorIndex(nativeEvent.selection.end);
      setSelection(undefined);
    },
    changeDetails: (details: string) => setDraft(editDraft(draft, { details })),
    openDetails: () => setIsDetailsOpen(true),
    insertMarker: (kind: MarkerKind) => replaceTitle(insertMarker(draft.text, cursorIndex, kind)),
    completeName(name: string) {
      if (completion) {
        replaceTitle(applyCompletion(draft.text, completion, name));
      }
    },
    dismissToken(token: TextRange) {
      setDraft(dismissRange(draft, token));
      haptics.playEffect('selection');
      titleRef.current?.focus();
    },
    mergeList() {
      setDraft(mergeList(draft));
      titleRef.current?.focus();
    },
    /** `fieldText` is the text of a submit event. */
    submitItem(fieldText?: string) {
      if (submitItem(fieldText && removeStaleText(fieldText))) {
        recordSubmission(fieldText ?? draft.text);
        startNextItem();
      }
    },
    submitList() {
      submitList();
      startNextItem();
    },
  };
}
