/** The portfolio as one HTML file that loads nothing and runs nothing. */
import { Buffer } from 'buffer';
import escape from 'lodash-es/escape';
import { getLanguage } from '@/i18n/instance';
import { encodeUtf8 } from '@/lib/text';
import type { FileSystem, LocalFile } from '@/services/files';
import { formatLink, toWebUrl } from '../links';
import type { Portfolio } from '../repository';
import type { Profile } from '../schema';
import type { PageTheme } from './themes';

function renderText(tag: string, text: string): string {
  return text ? `<${tag} dir="auto">${escape(text)}</${tag}>` : '';
}

function renderLink(url: string | null, label: string): string {
  return url && label
    ? `<a href="${escape(url)}" rel="noopener noreferrer">${escape(label)}</a>`
    : '';
}

function renderStart(profile: Profile, theme: PageTheme): string {
  return `<!doctype html>
<html lang="${getLanguage()}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(profile.name || 'Portfolio')}</title>
<style>
body { max-width: 760px; margin: 0 auto; padding: 40px 20px; overflow-wrap: anywhere; background: ${
    theme.background
  }; color: ${theme.text}; text-align: ${
    theme.isCentered ? 'center' : 'start'
  }; font: 17px/1.5 ${
    theme.isSerif ? 'Georgia, serif' : 'system-ui, sans-serif'
  }; }
h1, h2, p { margin: 0 0 8px; }
h1 { font-size: 40px; line-height: 1.15; }
p { color: ${theme.muted}; white-space: pre-wrap; }
a, strong { display: block; margin-bottom: 8px; color: ${theme.accent}; }
article { margin-top: 24px; overflow: hidden; border-radius: ${
    theme.radius
  }px; background: ${theme.card}; }
article section { padding: 20px 20px 12px; }
.images { display: flex; flex-wrap: wrap; gap: 2px; }
img { flex: 1; min-width: 0; aspect-ratio: 3 / 2; object-fit: cover; }
img:first-child { flex-basis: 100%; }
</style></head><body><header>
${renderText('h1', profile.name)}${renderText(
    'strong',
    profile.headline,
  )}${renderText('p', profile.about)}
${renderLink(
  `mailto:${encodeURIComponent(profile.email).replace('%40', '@')}`,
  profile.email,
)}${renderLink(toWebUrl(profile.link), formatLink(profile.link))}
</header><main>`;
}

/** Holds one image in memory at a time. */
export async function writeHtml(
  fileSystem: FileSystem,
  { profile, projects }: Portfolio,
  theme: PageTheme,
): Promise<LocalFile> {
  const writer = await fileSystem.createFileWriter(
    'portfolio.html',
    'text/html',
  );
  const writeText = (text: string): Promise<void> =>
    writer.write(encodeUtf8(text));
  await writeText(renderStart(profile, theme));
  for (const { title, description, link, images } of projects) {
    await writeText('<article><div class="images">');
    for (const { file } of images) {
      const base64 = Buffer.from(await fileSystem.readBytes(file)).toString(
        'base64',
      );
      await writeText(
        `<img alt="${escape(title)}" src="data:${escape(
          file.mimeType,
        )};base64,${base64}">`,
      );
    }
    await writeText(
      `</div><section>${renderText('h2', title)}${renderText(
        'p',
        description,
      )}${renderLink(toWebUrl(link), formatLink(link))}</section></article>\n`,
    );
  }
  await writeText('</main></body></html>\n');
  return writer.close();
}
