export { RecordingChecklistScreen as default } from '@features/record/RecordingChecklistScreen';
