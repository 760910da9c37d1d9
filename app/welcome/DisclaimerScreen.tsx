import { LegalText } from '@/components/welcome/LegalText';

export const DisclaimerScreen = () => <LegalText name="disclaimer" />;
