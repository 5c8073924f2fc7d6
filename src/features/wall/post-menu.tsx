import type { Post } from '@salterio/core/contracts/wall';
import { useTranslation } from 'react-i18next';

import { askToConfirm } from '@/components/ui/confirm';
import type { SheetControl } from '@/components/ui/sheet';
import { SafetyMenu } from '@/features/people/safety-menu';
import { toast } from '@/lib/toast';

import { dropFromPages, POST_LISTS_KEY, refresh } from './cache';
import { wallApi } from './wall-api';

type Props = SheetControl & { post: Post; onDeleted?: () => void };

export function PostMenu({ post, onDeleted, ...sheet }: Props) {
  const { t } = useTranslation();

  async function remove() {
    const confirmed = await askToConfirm({
      title: t('wall.deleteTitle'),
      message: t('wall.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!confirmed) return;
    await wallApi.remove(post.id);
    dropFromPages(POST_LISTS_KEY, post.id);
    void refresh('people', 'notifications');
    toast.show(t('wall.deleted'));
    onDeleted?.();
  }

  return (
    <SafetyMenu
      {...sheet}
      person={post.author}
      target={{ targetType: 'post', targetId: post.id }}
      removal={{ label: t('wall.delete'), run: remove }}
    />
  );
}
