import { LegalText } from '@/components/welcome/LegalText';

export const PrivacyScreen = () => <LegalText name="privacy" />;
