import { laterScreen } from '@/features/shell/later-screen';

export default laterScreen('AdvanceScreen');
