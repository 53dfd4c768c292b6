import { matchSearchText } from '@/db/search-index';
import type {
  AttachmentSource,
  ExportSource,
  SearchSource,
} from '@/features/catalog/contributions';
import { getPortfolio } from './repository';
import { profiles, projects } from './schema';

export const searchProjects: SearchSource = ({ database }, query, limit) =>
  database
    .select({ recordId: projects.id, title: projects.title })
    .from(projects)
    .where(matchSearchText(projects.searchText, query))
    .orderBy(projects.position)
    .limit(limit);

export const listImages: AttachmentSource = async context =>
  (await getPortfolio(context)).projects.flatMap(project =>
    project.images.map(image => image.file),
  );

export const exportSource: ExportSource = {
  hasRecords: async ({ database }) =>
    (await database.select().from(projects).limit(1)).length > 0 ||
    (await database.select().from(profiles)).length > 0,
  async listTables(context) {
    const portfolio = await getPortfolio(context);
    const { name, headline, about, email, link } = portfolio.profile;
    const rows = portfolio.projects.map(project => [
      project.title,
      project.description,
      project.link,
      project.images.map(image => image.file.name).join(' '),
    ]);
    return [
      {
        name: 'portfolio-profile',
        rows: [
          ['Name', 'Headline', 'About', 'Email', 'Link'],
          [name, headline, about, email, link],
        ],
      },
      {
        name: 'portfolio-projects',
        rows: [['Title', 'Description', 'Link', 'Images'], ...rows],
      },
    ];
  },
};
