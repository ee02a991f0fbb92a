import { GroupEditorScreen } from './GroupEditorScreen';

export type GroupRoutes = { GroupEditor: { groupId?: string } };

export const GROUP_SCREENS = { GroupEditor: GroupEditorScreen };
