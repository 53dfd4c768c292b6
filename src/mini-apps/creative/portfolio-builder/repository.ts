import { eq } from 'drizzle-orm';
import difference from 'lodash-es/difference';
import { foldText } from '@/lib/text';
import type { LocalFile } from '@/services/files';
import type { Dependencies } from '@/store/dependencies';
import { type Profile, profiles, projects } from './schema';

type Context = Pick<Dependencies, 'database' | 'services'>;

/** An image without a `path` is not stored yet. */
export interface ProjectImage {
  file: LocalFile;
  path?: string;
}

export interface Project {
  id: string;
  title: string;
  description: string;
  link: string;
  images: ProjectImage[];
  position: number;
}
export interface Portfolio {
  profile: Profile;
  projects: Project[];
}

const EMPTY_PROFILE: Profile = {
  name: '',
  headline: '',
  about: '',
  email: '',
  link: '',
};

export async function getPortfolio({
  database,
  services: { fileSystem },
}: Context): Promise<Portfolio> {
  const [profile = EMPTY_PROFILE] = await database.select().from(profiles);
  const rows = await database
    .select()
    .from(projects)
    .orderBy(projects.position, projects.id);
  const openImage = async ({
    path,
    mimeType,
  }: {
    path: string;
    mimeType: string;
  }): Promise<ProjectImage> => ({
    path,
    file: await fileSystem.openStoredFile(
      path,
      path.split('/').at(-1)!,
      mimeType,
    ),
  });
  return {
    profile,
    projects: await Promise.all(
      rows.map(async row => ({
        ...row,
        images: await Promise.all(row.images.map(openImage)),
      })),
    ),
  };
}

export async function saveProfile(
  { database }: Context,
  profile: Profile,
): Promise<void> {
  await database
    .insert(profiles)
    .values({ ...profile, id: 1 })
    .onConflictDoUpdate({ target: profiles.id, set: profile });
}

async function listImagePaths(
  { database }: Context,
  id: string,
): Promise<string[]> {
  const rows = await database
    .select()
    .from(projects)
    .where(eq(projects.id, id));
  return rows.flatMap(row => row.images.map(image => image.path));
}

/** Stores new images before the row, and deletes removed ones after it. */
export async function saveProject(
  context: Context,
  project: Project,
): Promise<void> {
  const {
    database,
    services: { cryptography, fileSystem },
  } = context;
  const previousPaths = await listImagePaths(context, project.id);
  const images = await Promise.all(
    project.images.map(async ({ file, path }) => {
      const storedPath =
        path ??
        `portfolio/${cryptography.generateUuid()}.${file.mimeType.replace(
          'image/',
          '',
        )}`;
      if (!path) {
        await fileSystem.storeFile(file, storedPath);
      }
      return { path: storedPath, mimeType: file.mimeType };
    }),
  );
  const row = {
    ...project,
    images,
    searchText: foldText(`${project.title} ${project.description}`),
  };
  await database
    .insert(projects)
    .values(row)
    .onConflictDoUpdate({ target: projects.id, set: row });
  for (const path of difference(
    previousPaths,
    images.map(image => image.path),
  )) {
    await fileSystem.deleteStoredFile(path);
  }
}

/** Returns the project with temporary copies of its images, which `saveProject` can restore. */
export async function deleteProject(
  { database, services: { fileSystem } }: Context,
  project: Project,
): Promise<Project> {
  const images = [];
  for (const { file } of project.images) {
    images.push({
      file: await fileSystem.writeTemporaryFile(
        file.name,
        file.mimeType,
        await fileSystem.readBytes(file),
      ),
    });
  }
  await database.delete(projects).where(eq(projects.id, project.id));
  for (const { path } of project.images) {
    await fileSystem.deleteStoredFile(path!);
  }
  return { ...project, images };
}

export function reorderProjects(
  { database }: Context,
  ids: string[],
): Promise<void> {
  return database.transaction(async transaction => {
    for (const [position, id] of ids.entries()) {
      await transaction
        .update(projects)
        .set({ position })
        .where(eq(projects.id, id));
    }
  });
}
