export { WidgetsAndVoiceScreen as default } from '@/components/actions/widgets-and-voice-screen';
