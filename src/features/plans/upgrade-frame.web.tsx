// react-native-modal listens for Android's back button, which is an error in a browser.
export { Sheet as UpgradeFrame } from '@/components/ui/sheet';
