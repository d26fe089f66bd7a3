/** Whether the task went through. */
export function succeeds(task: Promise<unknown>): Promise<boolean> {
	return task.then(
		() => true,
		() => false,
	);
}
