/** Works each object's answer out once, and keeps it for as long as the object lives. */
export function memoized<K extends object, V>(make: (key: K) => V): (key: K) => V {
	const answers = new WeakMap<K, V>();
	return (key) => {
		let answer = answers.get(key);
		if (answer === undefined) answers.set(key, (answer = make(key)));
		return answer;
	};
}
