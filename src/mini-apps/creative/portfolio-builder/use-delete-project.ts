import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { portfolioApi } from './api';
import type { Project } from './repository';

export function useDeleteProject(): (project: Project) => Promise<boolean> {
  const [deleteProject] = portfolioApi.useDeletePortfolioProjectMutation();
  const [saveProject] = portfolioApi.useSavePortfolioProjectMutation();
  // Undo needs the copy that the deletion returns, since the stored images are gone by then.
  const deleteWithUndo = useDeleteWithUndo<Promise<Project>>(
    deletion => ({ unwrap: () => deletion }),
    deletion => ({ unwrap: async () => saveProject(await deletion).unwrap() }),
  );
  return project => deleteWithUndo(deleteProject(project).unwrap());
}
