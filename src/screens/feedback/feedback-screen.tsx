import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { FormScreen } from '../../components/form/form-screen';
import { TextField } from '../../components/form/text-field';
import { Text } from '../../components/text';
import type { Feedback } from '../../domain/feedback';
import { createTextField } from '../../domain/form-fields';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';

const STATUS_TEXTS = {
  queued: { label: 'Queued', tone: 'muted' },
  sent: { label: 'Sent', tone: 'accent' },
  failed: { label: 'Failed, will be tried again', tone: 'error' },
} as const;

function FeedbackCard({ item }: { item: Feedback }) {
  const { feedback } = useServices();
  const deliverFeedback = useMutation({ mutationFn: feedback.deliverFeedback });
  const { label, tone } = STATUS_TEXTS[item.status];
  return (
    <Card>
      <Text numberOfLines={3}>{item.text}</Text>
      <Text aria-live="polite" variant="label" tone={tone}>
        {label}
      </Text>
      {item.status === 'failed' && (
        <Button
          label="Try again now"
          variant="secondary"
          isBusy={deliverFeedback.isPending}
          onPress={deliverFeedback.mutate}
        />
      )}
    </Card>
  );
}

export function FeedbackScreen() {
  const { feedback } = useServices();
  const { data: items } = useLocalQuery(['feedback'], feedback.listFeedback);
  const form = useForm({
    resolver: zodResolver(z.object({ text: createTextField(feedback.maxTextLength) })),
    defaultValues: { text: '' },
  });

  async function submitFeedback({ text }: { text: string }) {
    await feedback.submitFeedback(text);
    form.reset();
  }

  return (
    <FormScreen title="Send feedback" submitLabel="Send" form={form} onSubmit={submitFeedback}>
      <TextField
        control={form.control}
        name="text"
        label="Your idea or problem"
        hint="Only this text and the app version are sent. Add your email address if you’d like a reply."
        multiline
      />
      {items?.map((item) => (
        <FeedbackCard key={item.id} item={item} />
      ))}
    </FormScreen>
  );
}
